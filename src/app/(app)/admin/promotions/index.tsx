export { PromotionListScreen as default } from '@/screens/admin/promotion_list_screen';
