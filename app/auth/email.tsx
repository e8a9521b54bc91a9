export { EmailSignInScreen as default } from '@/components/account/EmailSignInScreen';
