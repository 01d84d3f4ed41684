export { ShopPickerScreen as default } from '../components/shop/ShopPickerScreen';
