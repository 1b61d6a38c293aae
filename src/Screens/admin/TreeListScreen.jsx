import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import CacheState from "../../Components/CacheState";
import CardList from "../../Components/CardList";
import Icon from "../../Components/Icon";
import IconButton from "../../Components/IconButton";
import ListRow from "../../Components/ListRow";
import SectionTitle from "../../Components/SectionTitle";
import { formatCount, joinDetails } from "../../Config/formatters";
import { spacing } from "../../Config/theme";
import { useAccount } from "../../Stores/ServicesContext";
import { useSearch } from "../../Stores/useSearch";
import AdminListEmptyState from "./AdminListEmptyState";
import AdminListFrame from "./AdminListFrame";
import { formatPath, useTree } from "./useTree";

const MAX_INDENT_DEPTH = 3;

const getSearchText = node => [...node.ancestorNames, node.name].join(" ");

const Indent = ({ depth }) => (
    <View
        style={[
            styles.indent,
            { marginLeft: (Math.min(depth, MAX_INDENT_DEPTH) - 1) * spacing.lg },
        ]}
    >
        <Icon name="corner-down-right" size="small" color="textSecondary" />
    </View>
);

/**
 * Shows the synced territories or categories as a tree. `describeNode(node)` returns a row's
 * subtitle. Nodes at `maxDepth` take no children.
 */
const TreeListScreen = ({ resource, childNoun, maxDepth = Infinity, describeNode }) => {
    const navigation = useNavigation();
    const { scheduler } = useAccount();
    const [search, setSearch] = useState("");
    const nodes = useTree(resource.name);
    const matches = useSearch(nodes, getSearchText, search);
    const isFiltered = matches !== nodes;
    const openForm = params => navigation.navigate(resource.formRoute, params);

    const renderRow = ({ item: node }) => {
        const depth = node.ancestorNames.length;
        const addButton = (
            <IconButton
                icon="plus"
                color="primary"
                label={`Add ${childNoun} to ${node.name}`}
                onPress={() => openForm({ parentId: node.id })}
            />
        );
        return (
            <ListRow
                title={node.name}
                subtitle={joinDetails(isFiltered && formatPath(node), describeNode(node))}
                icon={depth === 0 ? resource.icon : undefined}
                leading={depth > 0 && <Indent depth={depth} />}
                action={depth < maxDepth && addButton}
                onPress={() => openForm({ [resource.idParameter]: node.id })}
            />
        );
    };

    return (
        <AdminListFrame resource={resource} search={search} onSearchChange={setSearch}>
            <CacheState isPadded collection={resource.name}>
                <CardList
                    key={search}
                    data={matches}
                    renderItem={renderRow}
                    onRefresh={scheduler.refresh}
                    header={
                        matches.length > 0 && (
                            <SectionTitle
                                title={formatCount(matches.length, resource.noun, resource.name)}
                            />
                        )
                    }
                    empty={
                        <AdminListEmptyState
                            {...{ resource, isFiltered }}
                            onClearFilters={() => setSearch("")}
                        />
                    }
                />
            </CacheState>
        </AdminListFrame>
    );
};

const styles = StyleSheet.create({
    indent: { width: 40, alignItems: "flex-end" },
});

export default TreeListScreen;
