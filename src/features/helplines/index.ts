export { HelplineRow } from './helpline-row';
export { HelplinesScreen } from './helplines-screen';
