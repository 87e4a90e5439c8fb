export const compose = {
  editTitle: 'Изменить документ',
  continue: 'Продолжить',
  uploading: 'Загружаем файл',
  checking: 'Проверяем файл',
  draftKept: 'Черновик сохранён без файла. Вы найдёте его на вкладке «От меня».',
  fields: { title: 'Название', kind: 'Вид', counterparty: 'Контрагент' },
  file: {
    upload: 'Выбрать PDF',
    uploadHint: 'До 25 МБ',
    scan: 'Сканировать',
    scanHint: 'До {{limits.scanPages}} страниц',
    change: 'Заменить',
    required: 'Сначала выберите PDF или отсканируйте документ.',
    replace: 'Заменить файл',
    current: 'Текущий файл: {{fileName}}',
  },
  drop: { title: 'Отпустите, чтобы создать документ', message: 'Один PDF размером до 25 МБ.' },
};
