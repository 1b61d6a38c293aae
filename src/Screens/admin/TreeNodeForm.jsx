import { useRoute } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import Card from "../../Components/Card";
import SelectField from "../../Components/SelectField";
import { createNodeSchema, toNodeValues } from "../../Domain/forms/treeNodeForm";
import { useRecords } from "../../Stores/useRecords";
import AdminFormFrame from "./AdminFormFrame";
import { NameField } from "./IdentityFields";
import useAdminForm from "./useAdminForm";

/** The name and parent of a territory or category. `parentField` holds `SelectField` props. */
const TreeNodeForm = ({ resource, node, childNoun = resource.noun, parentField }) => {
    const { params } = useRoute();
    const { control, submitForm } = useAdminForm({
        resource,
        record: node,
        schema: createNodeSchema(useRecords(resource.name), node),
        initialValues: toNodeValues(node ?? { parentId: params?.parentId }),
    });
    const parentId = useWatch({ control, name: "parentId" });

    return (
        <AdminFormFrame
            noun={parentId ? childNoun : resource.noun}
            record={node}
            onSubmit={submitForm}
        >
            <Card>
                <NameField control={control} />
                {parentField.options.length > 0 && (
                    <SelectField
                        isOptional
                        control={control}
                        name="parentId"
                        placeholder="None"
                        searchPlaceholder={resource.searchPlaceholder}
                        {...parentField}
                    />
                )}
            </Card>
        </AdminFormFrame>
    );
};

export default TreeNodeForm;
