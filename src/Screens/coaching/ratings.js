/** The words that users see for each rating. */
export const RATING_LABELS = {
    1: "Needs a lot of work",
    2: "Needs work",
    3: "Good",
    4: "Very good",
    5: "Excellent",
};

export const RATINGS = Object.keys(RATING_LABELS).map(Number);
