export { digest } from '../../platform/digest';
