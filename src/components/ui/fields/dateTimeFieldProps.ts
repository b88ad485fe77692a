import type { FieldFrameProps } from './FieldFrame';
import type { FieldBinding } from '../../../hooks/useForm';

/** The value is an ISO timestamp, which the user edits as wall-clock time in `timezone`. */
export type DateTimeFieldProps = FieldFrameProps &
  FieldBinding<string | null> & {
    timezone: string;
    /** In "date" mode the value is the midnight that starts the chosen day. */
    mode?: 'date' | 'datetime';
    placeholder?: string;
  };
