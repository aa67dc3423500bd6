import { createRoot } from 'react-dom/client';
import { BackOffice } from './BackOffice';

createRoot(document.getElementById('root') as HTMLElement).render(<BackOffice />);
