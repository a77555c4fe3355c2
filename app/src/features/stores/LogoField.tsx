import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import type { PickedFile } from '../../ports/pick-file';
import { usePorts } from '../../ports/ports';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/form/Field';
import { Row } from '../../ui/Stack';
import { type StoreBrand, StoreLogo } from './StoreLogo';

interface LogoFieldProps {
  store: StoreBrand;
  localUri?: string | undefined;
  /** Called with undefined when the logo is removed. */
  onChange: (file: PickedFile | undefined) => unknown;
}

export function LogoField({ store, localUri, onChange }: LogoFieldProps): ReactElement {
  const { pickImage } = usePorts();
  const hasLogo = Boolean(localUri ?? store.logoUrl);

  async function pickLogo(): Promise<void> {
    const file = await pickImage('library');
    if (file) await onChange(file);
  }

  return (
    <Field label="Logo" hint={hasLogo ? undefined : 'Optional. Without one, we show your initial.'}>
      <Row gap="md" wrap>
        <StoreLogo store={store} localUri={localUri} size={56} />
        <Button
          label={hasLogo ? 'Change logo' : 'Add a logo'}
          kind="secondary"
          icon={ImagePlus}
          writes
          onPress={pickLogo}
        />
        {hasLogo && (
          <Button
            label="Remove logo"
            kind="secondary"
            icon={Trash}
            iconOnly
            onPress={() => onChange(undefined)}
          />
        )}
      </Row>
    </Field>
  );
}
