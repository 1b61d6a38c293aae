import Screen from "../../Components/Screen";

const HomeScreen = () => <Screen title="Beatbook" leftAction={null} />;

export default HomeScreen;
