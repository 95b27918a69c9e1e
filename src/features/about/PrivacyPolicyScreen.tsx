import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Card, Section } from '../../components/GroupedCard';
import { ScrollScreen } from '../../components/Screen';
import { defineMessages } from '../../i18n/defineMessages';
import { useAboutMessages } from '../../i18n/useAboutMessages';

const SECTIONS = ['collection', 'storage', 'ai', 'purchase', 'sharing', 'deletion'] as const;

const useMessages = defineMessages('privacyPolicy', {
  en: {
    collection: 'We collect nothing',
    collectionText:
      'Ownleaf has no account, server, advertising, analytics or crash reporting. Its makers never receive your documents or anything about how you use the app.',
    storage: 'What stays on your phone',
    storageText:
      'Your documents, their text, your signatures, fonts, profile and chats are stored only in the app, and are left out of iCloud and Android cloud backups. AI keys are in the system’s secure store. PDF passwords are never stored. Scanning and text recognition run on the phone.',
    ai: 'AI providers',
    aiText:
      'If you connect a provider and agree, your questions and text from the document go straight to that provider, under its own terms. AI autofill sends field labels and the names of your profile entries, never their values.',
    purchase: 'Ownleaf Pro',
    purchaseText:
      'The App Store or Google Play handles the purchase. The app asks the store for the price and whether you own Pro.',
    sharing: 'Sharing',
    sharingText:
      'Otherwise a file leaves the app only when you share it, print it or make a backup.',
    deletion: 'Deleting',
    deletionText:
      'Deleting a document erases its versions, text and chats. Settings › Storage can delete all of your data.',
  },
  es: {
    collection: 'No recopilamos nada',
    collectionText:
      'Ownleaf no tiene cuenta, servidor, publicidad, analítica ni informes de fallos. Sus creadores nunca reciben tus documentos ni datos sobre cómo usas la app.',
    storage: 'Lo que se queda en tu teléfono',
    storageText:
      'Tus documentos, su texto, tus firmas, fuentes, perfil y chats se guardan solo en la app y quedan fuera de las copias en la nube de iCloud y Android. Las claves de IA están en el almacén seguro del sistema. Las contraseñas de los PDF nunca se guardan. El escaneo y el reconocimiento de texto se hacen en el teléfono.',
    ai: 'Proveedores de IA',
    aiText:
      'Si conectas un proveedor y das tu permiso, tus preguntas y el texto del documento van directamente a ese proveedor, según sus propias condiciones. Rellenar con IA envía las etiquetas de los campos y los nombres de los datos de tu perfil, nunca sus valores.',
    purchase: 'Ownleaf Pro',
    purchaseText:
      'La compra la gestiona App Store o Google Play. La app pregunta a la tienda el precio y si tienes Pro.',
    sharing: 'Compartir',
    sharingText:
      'Por lo demás, un archivo solo sale de la app cuando lo compartes, lo imprimes o haces una copia de seguridad.',
    deletion: 'Eliminar',
    deletionText:
      'Al eliminar un documento se borran sus versiones, su texto y sus chats. En Ajustes › Almacenamiento puedes eliminar todos tus datos.',
  },
});

/** The users' version of docs/privacy.md. */
export function PrivacyPolicyScreen(): ReactElement {
  const t = useMessages();
  const about = useAboutMessages();
  return (
    <ScrollScreen title={about('privacyPolicy')}>
      {SECTIONS.map((section) => (
        <Section key={section} caption={t(section)}>
          <Card>
            <AppText>{t(`${section}Text`)}</AppText>
          </Card>
        </Section>
      ))}
    </ScrollScreen>
  );
}
