import { useIsOffline } from '@/platform/online';
import { Button, type ButtonProps } from './button';

/** A button that changes something on the server, and so waits for a connection. */
export function WriteButton({ disabled, ...button }: ButtonProps) {
  return <Button {...button} disabled={useIsOffline() || disabled} />;
}
