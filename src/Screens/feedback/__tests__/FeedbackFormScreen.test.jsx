import { screen, waitFor } from "@testing-library/react-native";
import { renderApp } from "../../../../test/helpers/renderApp";
import { enterText, pressButton } from "../../../../test/helpers/userActions";

const openFeedbackForm = options =>
    renderApp({ route: "FeedbackForm", params: { customerId: "customer-1" }, ...options });

const addGalleryPhoto = async () => {
    await pressButton("Gallery");
    await screen.findByText("1 of 3 added");
    await waitFor(() =>
        expect(screen.getByRole("button", { name: "Save feedback" })).toBeEnabled(),
    );
};

const saveDraft = (account, recordId) =>
    account.drafts.save("feedbackForm.customer-1", {
        kind: "feedback",
        recordId,
        customerId: "customer-1",
        values: {
            customerId: "customer-1",
            itemId: null,
            kind: "COMPLAINT",
            text: "Torn pack",
            photoUrls: [],
        },
    });

test("feedback without a photo is not queued", async () => {
    const { account } = await openFeedbackForm();
    await enterText("Description", "Torn pack");

    await pressButton("Save feedback");

    expect(await screen.findAllByText("Add at least one photo.")).not.toHaveLength(0);
    expect(account.uploadQueue.getEntries()).toEqual([]);
});

test("saved feedback waits in the queue for its customer and its photo", async () => {
    const { account, platform } = await openFeedbackForm();
    await enterText("Description", "Torn pack");
    await addGalleryPhoto();

    await pressButton("Save feedback");

    await screen.findByText("Feedback saved");
    const [photo, feedback] = account.uploadQueue.getEntries();
    expect(feedback).toMatchObject({
        dependsOn: ["customer-1", photo.id],
        body: { text: "Torn pack", photoUrls: [`/media/${photo.id}`] },
    });
    expect(await platform.fileSystem.listFiles("outbox")).toEqual([photo.file.name]);
});

test("discarding a form deletes its draft and its photos", async () => {
    const { account, platform } = await openFeedbackForm();
    await addGalleryPhoto();

    await pressButton("Back");
    await pressButton("Discard");

    await waitFor(async () => expect(await platform.fileSystem.listFiles("documents")).toEqual([]));
    expect(account.drafts.get("feedbackForm.customer-1")).toBeUndefined();
});

test("a retake replaces the photo under review", async () => {
    const { platform } = await openFeedbackForm();
    await pressButton("Camera");
    await pressButton("Take photo");

    await pressButton("Retake");
    await pressButton("Take photo");
    await pressButton("Use photo");

    expect(await screen.findByText("1 of 3 added")).toBeOnTheScreen();
    expect(await platform.fileSystem.listFiles("documents")).toHaveLength(1);
});

test("only the gallery is offered after the camera is refused", async () => {
    await openFeedbackForm({
        prepare: ({ platform: { permissions } }) => {
            permissions.setStatus("camera", "denied");
            permissions.setRequestResult("camera", "denied");
        },
    });

    await pressButton("Camera");

    await screen.findByText("Camera access is off.");
    expect(screen.queryByRole("button", { name: "Camera" })).toBeNull();
    expect(screen.getByRole("button", { name: "Gallery" })).toBeEnabled();
});

test("a draft is restored", async () => {
    await openFeedbackForm({ prepare: account => saveDraft(account, "feedback-1") });

    expect(screen.getByLabelText("Description")).toHaveDisplayValue("Torn pack");
});

test("the draft of a record that was already saved is not restored", async () => {
    await openFeedbackForm({
        sync: { feedback: [{ id: "feedback-1" }] },
        prepare: account => saveDraft(account, "feedback-1"),
    });

    expect(screen.getByLabelText("Description")).toHaveDisplayValue("");
});
