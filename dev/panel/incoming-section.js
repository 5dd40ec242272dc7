import { useState } from 'react';
import { chooseFiles, toExternalFile } from '../stand-ins/file-dialogs';
import { sendToApp } from '../stand-ins/incoming';
import { PanelSection, useDevice } from './controls';

export function IncomingSection() {
  const { deviceState } = useDevice();
  const [text, setText] = useState('geo:53.9871,27.3215');

  async function openFile() {
    const [file] = await chooseFiles();
    if (file) {
      sendToApp(deviceState, 'file', toExternalFile(file));
    }
  }

  return (
    <PanelSection title="From another app">
      <label>
        Link or text
        <input size={32} value={text} onChange={event => setText(event.target.value)} />
      </label>
      <button onClick={() => sendToApp(deviceState, 'text', text)}>Share with Baravik</button>
      <button onClick={openFile}>Open a file with Baravik</button>
    </PanelSection>
  );
}
