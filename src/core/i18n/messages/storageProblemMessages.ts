import { defineMessages } from '../defineMessages';

export const storageProblemMessages = defineMessages({
  ru: {
    saveFailed: {
      title: 'Не удалось сохранить изменения',
      detail: 'Прежние данные целы. Освободите место на устройстве и повторите.',
    },
    daySaveFailed: {
      title: 'Не удалось сохранить загруженный день',
      detail: 'Без сети он не откроется. Освободите место на устройстве.',
    },
    readFailed: {
      title: 'Не удалось прочитать ваши данные',
      detail: 'Они не изменены. Закройте приложение и откройте его снова.',
    },
    corruptFilePreserved: {
      title: 'Файл с вашими данными был повреждён',
      detail: 'Его копия сохранена. Проверьте настройки и список «Мои святые».',
    },
    newerFormat: {
      title: 'Данные сохранены более новой версией',
      detail: 'Они не изменены. Обновите приложение, чтобы открыть их.',
    },
  },
  ro: {
    saveFailed: {
      title: 'Modificările nu s-au putut salva',
      detail: 'Datele anterioare sunt păstrate. Eliberați spațiu pe dispozitiv și reîncercați.',
    },
    daySaveFailed: {
      title: 'Ziua descărcată nu s-a putut salva',
      detail: 'Nu se va deschide fără internet. Eliberați spațiu pe dispozitiv.',
    },
    readFailed: {
      title: 'Datele dumneavoastră nu s-au putut citi',
      detail: 'Ele nu au fost modificate. Închideți aplicația și deschideți-o din nou.',
    },
    corruptFilePreserved: {
      title: 'Un fișier cu datele dumneavoastră era deteriorat',
      detail: 'O copie a fost păstrată. Verificați setările și lista „Sfinții mei”.',
    },
    newerFormat: {
      title: 'Datele au fost salvate de o versiune mai nouă',
      detail: 'Ele nu au fost modificate. Actualizați aplicația pentru a le deschide.',
    },
  },
});
