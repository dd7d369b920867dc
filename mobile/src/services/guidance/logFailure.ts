export { logFailure } from '../logFailure';
