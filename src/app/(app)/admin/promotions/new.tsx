export { NewPromotionScreen as default } from '@/screens/admin/promotion_form_screen';
