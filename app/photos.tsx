export { PhotoPickerScreen as default } from '@/components/photos/PhotoPickerScreen';
