from tests.clients import run_command
from tests.spreadsheets import ITEM_HEADER, read_first_sheet

ITEMS = f"{ITEM_HEADER}T1,Tea,Drinks,Hot,box,120.50\n"


def test_imported_file_is_exported_to_standard_output(session, tmp_path):
    path = tmp_path / "items.csv"
    path.write_text(ITEMS)

    run_command(["import", "items", str(path)])

    assert run_command("export items").stdout == ITEMS


def test_dry_run_prints_the_preview_and_saves_nothing(session):
    result = run_command("import items - --dry-run", ITEMS)

    assert "create 'T1' 'Tea'" in result.stdout
    assert run_command("export items").stdout == ITEM_HEADER


def test_row_error_is_printed_with_a_failure_status(session):
    result = run_command("import items -", ITEMS.replace("120.50", "1.234"))

    assert result.exit_code == 1
    assert "row 2, column price, value '1.234': the separator may mark" in result.stderr


def test_export_writes_xlsx(item):
    content = run_command("export items --format xlsx").stdout_bytes

    assert read_first_sheet(content)[1][0] == item.code


def test_export_refuses_an_invalid_date(session):
    result = run_command("export orders --from 12/01/2027")

    assert (result.exit_code, result.stdout) == (1, "")
    assert result.stderr.startswith("beatbook: --from=12/01/2027")
