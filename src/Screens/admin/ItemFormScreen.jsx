import Card from "../../Components/Card";
import SelectField from "../../Components/SelectField";
import SwitchField from "../../Components/SwitchField";
import TextField from "../../Components/TextField";
import { MAX_UNIT_LENGTH } from "../../Config/constants";
import { ITEM_SCHEMA, toItemValues } from "../../Domain/forms/itemForm";
import { useProfile } from "../../Stores/useRecords";
import AdminFormFrame from "./AdminFormFrame";
import { CodeField, NameField } from "./IdentityFields";
import PrerequisiteBanner from "./PrerequisiteBanner";
import RecordLoader from "./RecordLoader";
import { RESOURCES } from "./resources";
import useAdminForm from "./useAdminForm";
import { useTreeOptions } from "./useTree";

const isSubCategory = category => category.parentId !== null;

const ItemForm = ({ item }) => {
    const { company } = useProfile();
    const subCategoryOptions = useTreeOptions("categories", isSubCategory);
    const { control, submitForm } = useAdminForm({
        resource: RESOURCES.items,
        record: item,
        schema: ITEM_SCHEMA,
        initialValues: toItemValues(item),
    });

    return (
        <AdminFormFrame noun="item" record={item} onSubmit={submitForm}>
            {subCategoryOptions.length === 0 && (
                <PrerequisiteBanner
                    message="Every item belongs to a sub-category, such as Tea."
                    route="AdminCategories"
                />
            )}
            <Card>
                <NameField control={control} />
                <CodeField control={control} label="Item code" />
                <SelectField
                    control={control}
                    name="subCategoryId"
                    label="Sub-category"
                    options={subCategoryOptions}
                    searchPlaceholder="Search sub-categories"
                />
                <TextField
                    control={control}
                    name="unit"
                    label="Unit"
                    placeholder="Pack, box, kg"
                    maxLength={MAX_UNIT_LENGTH}
                />
                <TextField
                    control={control}
                    name="price"
                    label="Price per unit"
                    prefix={company.currency}
                    inputMode="decimal"
                    hint={item && "Orders already taken keep their price."}
                />
            </Card>
            {item && (
                <Card>
                    <SwitchField
                        control={control}
                        name="active"
                        label="Active"
                        hint="An inactive item leaves the catalogue and stays in past orders."
                    />
                </Card>
            )}
        </AdminFormFrame>
    );
};

const ItemFormScreen = () => (
    <RecordLoader resource={RESOURCES.items}>{item => <ItemForm item={item} />}</RecordLoader>
);

export default ItemFormScreen;
