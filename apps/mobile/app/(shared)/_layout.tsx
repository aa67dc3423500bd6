// Registers its clean-up at start, so that a sign-out removes an earlier run's download too.
import '@/services/files/data-file';

export { ScreenStack as default } from '@/components/navigation/ScreenStack';
