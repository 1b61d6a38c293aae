import { render, screen } from "@testing-library/react-native";
import TrendChart from "../TrendChart";

test("a trend with no day up to today draws nothing", () => {
    render(<TrendChart trend={[{ date: "2027-01-13", orderValue: "0.00" }]} today="2027-01-12" />);

    expect(screen.toJSON()).toBeNull();
});
