export { CaptureScreen as default } from '@/features/capture/ui/CaptureScreen';
