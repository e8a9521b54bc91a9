import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import type { PickedFile } from '@/types/adapters/media';

import './filePicker.css';

/** Stands in for the system's document picker. It offers the samples and any file of this computer. */
export function showFilePicker(samples: PickedFile[]): Promise<PickedFile | null> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  return new Promise<PickedFile | null>((resolve) =>
    root.render(<FilePicker samples={samples} onPick={resolve} />),
  ).finally(() => {
    root.unmount();
    container.remove();
  });
}

function FilePicker({
  samples,
  onPick,
}: {
  samples: PickedFile[];
  onPick(file: PickedFile | null): void;
}): ReactElement {
  return (
    <dialog
      ref={(dialog) => dialog?.showModal()}
      className="file-picker"
      aria-label="Files"
      onClose={() => onPick(null)}
    >
      <h2>Files</h2>
      {samples.map((sample) => (
        <button key={sample.uri} onClick={() => onPick(sample)}>
          {sample.name}
        </button>
      ))}
      <label>
        From this computer…
        <input
          type="file"
          accept="audio/*,video/*"
          onChange={({ target }) => {
            const file = target.files?.[0];
            if (file) onPick({ uri: URL.createObjectURL(file), name: file.name });
          }}
        />
      </label>
      <button onClick={() => onPick(null)}>Cancel</button>
    </dialog>
  );
}
