import './crop-dialog.css';
import { type ReactElement, useState } from 'react';
import { createRoot } from 'react-dom/client';
import Cropper, { type Area } from 'react-easy-crop';

const MAX_ZOOM = 4;

/** Resolves to the selected square in image pixels, or to undefined if the user cancels. */
export function openCropDialog(imageUrl: string): Promise<Area | undefined> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.className = 'crop-dialog';
  dialog.ariaLabel = 'Crop picture';
  dialog.showModal();
  const root = createRoot(dialog);

  return new Promise<Area | undefined>((resolve) => {
    dialog.addEventListener('close', () => resolve(undefined));
    root.render(<CropEditor imageUrl={imageUrl} onClose={resolve} />);
  }).finally(() => {
    root.unmount();
    dialog.close();
    dialog.remove();
  });
}

function CropEditor({
  imageUrl,
  onClose,
}: {
  imageUrl: string;
  onClose: (area?: Area) => void;
}): ReactElement {
  const [offset, setOffset] = useState({ x: 0, y: 0 });
  const [zoom, setZoom] = useState(1);
  // At the minimum zoom the whole image fits in the square, which suits a wide logo or a tall bottle.
  const [minZoom, setMinZoom] = useState(1);
  const [area, setArea] = useState<Area>();

  return (
    <>
      <h2>Move and zoom to crop</h2>
      <div className="crop-viewport">
        <Cropper
          image={imageUrl}
          aspect={1}
          crop={offset}
          zoom={zoom}
          minZoom={minZoom}
          maxZoom={MAX_ZOOM}
          restrictPosition={zoom >= 1}
          onCropChange={setOffset}
          onZoomChange={setZoom}
          onMediaLoaded={({ width, height }) => setMinZoom(Math.min(width / height, height / width))}
          onCropAreaChange={(_percentages, pixels) => setArea(pixels)}
        />
      </div>
      <footer>
        <input
          type="range"
          aria-label="Zoom"
          min={minZoom}
          max={MAX_ZOOM}
          step="any"
          value={zoom}
          onChange={({ target }) => setZoom(target.valueAsNumber)}
        />
        <button type="button" onClick={() => onClose()}>
          Cancel
        </button>
        <button type="button" className="primary" disabled={!area} onClick={() => onClose(area)}>
          Use picture
        </button>
      </footer>
    </>
  );
}
