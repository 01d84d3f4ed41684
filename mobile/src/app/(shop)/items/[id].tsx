export { EditItemScreen as default } from '../../../components/catalogue/EditItemScreen';
