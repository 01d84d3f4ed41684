export { NewItemScreen as default } from '../../../components/catalogue/NewItemScreen';
