export { ProfileTab as default } from '@/components/account/ProfileTab';
