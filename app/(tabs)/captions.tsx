export { CaptionsScreen as default } from '@/components/captions/CaptionsScreen';
