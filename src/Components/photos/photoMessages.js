export const PHOTO_ERROR_MESSAGES = {
    photo_not_stored: "That photo couldn't be added. Try another, or free up some storage space.",
};

export const CAMERA_FAILURE_MESSAGE = "The camera isn't working. Choose a photo from the gallery.";
