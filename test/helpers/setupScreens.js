import { cleanup, configure } from "@testing-library/react-native/pure";

jest.mock(
    "react-native-safe-area-context",
    () => require("react-native-safe-area-context/jest/mock").default,
);

configure({ asyncUtilTimeout: 15_000 });

// The library's own hook yields before it unmounts, so a late reply would render outside `act`.
afterEach(cleanup);
