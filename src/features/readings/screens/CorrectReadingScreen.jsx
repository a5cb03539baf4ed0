import ReadingForm from "../components/ReadingForm";

// The id is unchanged, so a reading that did reach the server is not duplicated.
const CorrectReadingScreen = ({ route, navigation }) => (
  <ReadingForm
    title="Correct reading"
    reading={route.params.reading}
    tankLabel={route.params.tankLabel}
    onSaved={() => navigation.goBack()}
  />
);

export default CorrectReadingScreen;
