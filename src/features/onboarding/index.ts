export { DistrictPickerScreen } from './district-picker-screen';
export { WelcomeScreen } from './welcome-screen';
