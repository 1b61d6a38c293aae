"""Resolves territories and categories by name, and collects the missing ones."""

import unicodedata
from collections import defaultdict
from typing import Any
from uuid import UUID, uuid4

from beatbook.imports.problems import InputError


def normalize_name(name: str) -> str:
    return " ".join(unicodedata.normalize("NFKC", name).casefold().split()).removesuffix(".")


class GroupIndex:
    def __init__(self) -> None:
        self._ids: defaultdict[tuple[UUID | None, str], list[UUID]] = defaultdict(list)
        self.new_records: list[dict[str, Any]] = []
        self.new_labels: list[str] = []

    def add_group(self, group_id: UUID, name: str, parent_id: UUID | None = None) -> None:
        self._ids[parent_id, normalize_name(name)].append(group_id)

    def resolve_name(
        self, column: str, name: str, parent_id: UUID | None = None, label: str | None = None
    ) -> UUID:
        """Returns the ID of the only group `name` under `parent_id`, which may be a new one."""
        group_ids = self._ids[parent_id, normalize_name(name)]
        if len(group_ids) > 1:
            message = f"{len(group_ids)} existing records have this name; rename all but one"
            raise InputError("ambiguous_name", message, column=column, value=name)
        if not group_ids:
            group_ids.append(uuid4())
            self.new_records.append({"id": group_ids[0], "name": name, "parent_id": parent_id})
            self.new_labels.append(label or name)
        return group_ids[0]
