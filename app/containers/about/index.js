import { About } from 'components/settings/about';
import { version } from '../../../package.json';

export function AboutContainer({ onClose }) {
  return <About version={version} onBack={onClose} />;
}
