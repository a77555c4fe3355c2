import { MAX_PRODUCT_IMAGES } from '@grocer/core/catalog/product';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { ImageSource } from '../../../ports/pick-image';
import { usePorts } from '../../../ports/ports';
import { Button } from '../../../ui/Button';
import { Field } from '../../../ui/form/Field';
import { useField } from '../../../ui/form/use-field';
import { Sheet } from '../../../ui/Sheet';
import { Row, Stack } from '../../../ui/Stack';
import { size } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { useUploadImage } from '../../images/queries';
import { ProductPicture } from '../ProductPicture';
import type { ProductForm } from './product-form';

export function ImagesField({ form }: { form: ProductForm }): ReactElement {
  const { pickImage } = usePorts();
  const uploadImage = useUploadImage();
  const { onChange, error } = useField(form, 'images');
  const [openUrl, setOpenUrl] = useState<string>();
  const urls = useWatch({ control: form.control, name: 'images' }) ?? [];
  const otherUrls = urls.filter((url) => url !== openUrl);

  async function addImage(source: ImageSource): Promise<void> {
    const image = await pickImage(source);
    if (!image) return;
    form.setValue('isUploading', true);
    const { url } = await uploadImage({ file: image.upload }).finally(() =>
      form.setValue('isUploading', false),
    );
    onChange([...(form.getValues('images') ?? []), url]);
  }

  function applyAndClose(newUrls: string[]): void {
    onChange(newUrls);
    setOpenUrl(undefined);
  }

  return (
    <Field label="Pictures" error={error}>
      <Row wrap>
        {urls.map((url, index) => (
          <Touchable key={url} aria-label={`Picture ${index + 1}`} opensSheet onPress={() => setOpenUrl(url)}>
            <ProductPicture image={url} categoryIcon={null} width={size.largeTarget} />
          </Touchable>
        ))}
        {urls.length < MAX_PRODUCT_IMAGES && (
          <>
            <Button
              label="Choose a picture"
              kind="soft"
              icon={ImagePlus}
              iconOnly
              large
              writes
              onPress={() => addImage('library')}
            />
            <Button
              label="Take a photo"
              kind="soft"
              icon={Camera}
              iconOnly
              large
              writes
              onPress={() => addImage('camera')}
            />
          </>
        )}
      </Row>
      {openUrl !== undefined && (
        <Sheet
          title="Picture"
          onClose={() => setOpenUrl(undefined)}
          footer={
            <>
              {openUrl !== urls[0] && (
                <Button
                  label="Make it the main picture"
                  onPress={() => applyAndClose([openUrl, ...otherUrls])}
                />
              )}
              <Button label="Remove picture" kind="danger" onPress={() => applyAndClose(otherUrls)} />
            </>
          }
        >
          <Stack align="center">
            <ProductPicture image={openUrl} categoryIcon={null} width={280} size="large" />
          </Stack>
        </Sheet>
      )}
    </Field>
  );
}
