import { View, type ViewProps } from 'react-native';
import type { FileIntake } from '../hooks/useFileIntake';

export type DropZoneProps = ViewProps & {
  /** Without one, nothing can be dropped. */
  attach: Pick<FileIntake, 'take'> | undefined;
};

/** A plain view on a phone. The web twin takes files that are dropped on it or pasted inside it. */
export function DropZone({ attach: _attach, ...view }: DropZoneProps) {
  return <View {...view} />;
}
