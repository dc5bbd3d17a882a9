import { Hint } from './Hint';

interface Props {
  message: string | null | undefined;
}

export function FieldError({ message }: Props) {
  return message ? (
    <Hint role="alert" color="danger">
      {message}
    </Hint>
  ) : null;
}
