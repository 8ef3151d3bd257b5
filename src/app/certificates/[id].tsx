export { CertificateScreen as default } from '@/features/activities/ui/CertificateScreen';
