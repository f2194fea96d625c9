export { CalculatorScreen } from './calculator-screen';
