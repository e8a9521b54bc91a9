import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { SecureStore } from '@/types/adapters/storage';

import type { PreviewEnvironment } from '../previewEnvironment';

interface InboxMessage {
  to: string;
  link: string;
}

interface DevPanelProps {
  environment: PreviewEnvironment;
  secureStore: SecureStore;
}

export function DevPanel({ environment: { apiUrl, options }, secureStore }: DevPanelProps): ReactElement {
  const { platform, isOnline } = useStore(options);
  const [inbox, setInbox] = useState<InboxMessage[]>([]);
  const [notice, setNotice] = useState('');
  const sampleLink = `${apiUrl}/samples/`;

  async function setServerState(path: string, body: object): Promise<void> {
    const response = await fetch(apiUrl + path, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        Authorization: `Bearer ${await secureStore.getValue('session-token')}`,
      },
      body: JSON.stringify(body),
    });
    if (response.ok) location.reload();
    else setNotice(response.status === 401 ? 'Sign in first.' : `The server answered ${response.status}.`);
  }

  async function loadInbox(): Promise<void> {
    const messages: InboxMessage[] = await (await fetch(`${apiUrl}/dev/inbox`)).json();
    setInbox(messages.slice(0, 3));
    setNotice(messages.length === 0 ? 'The inbox is empty.' : '');
  }

  function setPlatform(nextPlatform: 'ios' | 'android'): void {
    options.setState({ platform: nextPlatform });
    location.reload();
  }

  return (
    <>
      <h1>Preview</h1>
      <ButtonGroup label="Plan" values={['free', 'pro']} onSelect={(plan) => setServerState('/dev/plan', { plan })} />
      <ButtonGroup
        label="Minutes used"
        values={[0, 34, 55, 60]}
        onSelect={(minutesUsed) => setServerState('/dev/usage', { minutesUsed })}
      />
      <ButtonGroup
        label="Caption seconds used"
        values={[0, 290, 300]}
        onSelect={(captionTrialSecondsUsed) => setServerState('/dev/usage', { captionTrialSecondsUsed })}
      />
      <ButtonGroup label="Platform" values={['android', 'ios']} selectedValue={platform} onSelect={setPlatform} />
      <ButtonGroup
        label="Network"
        values={['online', 'offline']}
        selectedValue={isOnline ? 'online' : 'offline'}
        onSelect={(network) => options.setState({ isOnline: network === 'online' })}
      />
      <fieldset>
        <legend>Sample link</legend>
        <button onClick={() => navigator.clipboard.writeText(sampleLink)}>copy</button>
        <button onClick={() => window.previewShare({ kind: 'text', text: sampleLink })}>share to Dogear</button>
      </fieldset>
      <fieldset>
        <legend>Inbox</legend>
        <button onClick={loadInbox}>check</button>
        {inbox.map(({ to, link }) => (
          <a key={link} href={`/auth/verify${new URL(link).search}`}>
            Sign in as {to}
          </a>
        ))}
      </fieldset>
      <p role="status">{notice}</p>
    </>
  );
}

interface ButtonGroupProps<Value> {
  label: string;
  values: Value[];
  selectedValue?: Value;
  onSelect(value: Value): void;
}

function ButtonGroup<Value extends string | number>({
  label,
  values,
  selectedValue,
  onSelect,
}: ButtonGroupProps<Value>): ReactElement {
  return (
    <fieldset>
      <legend>{label}</legend>
      {values.map((value) => (
        <button key={value} aria-pressed={value === selectedValue} onClick={() => onSelect(value)}>
          {value}
        </button>
      ))}
    </fieldset>
  );
}
