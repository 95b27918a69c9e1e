import { isNamedProfileKey } from '../core/entities/Profile';
import { defineMessages } from './defineMessages';

const useMessages = defineMessages('profileKeys', {
  en: {
    address: 'Address',
    city: 'City',
    company: 'Company',
    dateOfBirth: 'Date of birth',
    email: 'Email',
    firstName: 'First name',
    fullName: 'Full name',
    lastName: 'Last name',
    phone: 'Phone',
    postalCode: 'Postal code',
    state: 'State or province',
    street: 'Street',
  },
  es: {
    address: 'Dirección',
    city: 'Ciudad',
    company: 'Empresa',
    dateOfBirth: 'Fecha de nacimiento',
    email: 'Correo electrónico',
    firstName: 'Nombre',
    fullName: 'Nombre completo',
    lastName: 'Apellidos',
    phone: 'Teléfono',
    postalCode: 'Código postal',
    state: 'Estado o provincia',
    street: 'Calle',
  },
});

/** Returns the function that names a profile key in the user's language. */
export function useProfileKeyLabel(): (key: string) => string {
  const t = useMessages();
  return (key) => (isNamedProfileKey(key) ? t(key) : key);
}
