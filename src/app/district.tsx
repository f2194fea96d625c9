export { DistrictPickerScreen as default } from '@/features/onboarding';
