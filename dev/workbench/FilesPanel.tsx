import { type ChangeEvent, useRef } from 'react';
import { useStore } from 'zustand';

import type { DevEnvironment } from '../environment';
import { ACCEPTED_FILE_TYPES, openDocument } from '../standIns/documents';

import { Panel, Toggle } from './controls';

export function FilesPanel({ standIns: { documents, storage } }: DevEnvironment) {
  const { exports } = useStore(documents.state);
  const { isDiskFull } = useStore(storage.state);
  const inputRef = useRef<HTMLInputElement>(null);

  function openChosenFile({ target }: ChangeEvent<HTMLInputElement>) {
    const file = target.files?.item(0);
    if (file) documents.openWithApp(file);
    // Otherwise choosing the same file again fires no change event.
    target.value = '';
  }

  return (
    <Panel title="Files" status={exports.length > 0 ? `${exports.length} shared` : undefined}>
      <div className="control">
        A file in another app
        <button onClick={() => inputRef.current?.click()}>Open with Cueline</button>
        <input
          ref={inputRef}
          type="file"
          accept={ACCEPTED_FILE_TYPES}
          hidden
          onChange={openChosenFile}
        />
      </div>
      <Toggle
        label="Storage is full"
        isChecked={isDiskFull}
        onChange={(isChecked) => storage.state.setState({ isDiskFull: isChecked })}
      />
      {exports.length === 0 && <p>Files sent to the share sheet appear here.</p>}
      {exports.map((sharedDocument, index) => (
        <div key={index} className="control">
          {sharedDocument.fileName}
          <button onClick={() => openDocument(sharedDocument)}>
            {sharedDocument.type === 'gpx' ? 'Download' : 'Print'}
          </button>
        </div>
      ))}
    </Panel>
  );
}
