export { digest, isSameSecret } from '../../platform/digest';
