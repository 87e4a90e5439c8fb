export const search = {
  field: 'Название или контрагент',
  clearText: 'Очистить поле',
  filters: 'Фильтры',
  resetFilters: 'Сбросить фильтры',
  apply: 'Показать документы',
  kind: { title: 'Вид', any: 'Любой вид' },
  status: { title: 'Статус', any: 'Любой статус', hint: 'Выберите один или несколько.' },
  date: {
    title: 'Дата',
    fieldLabel: 'Отбор по дате',
    fields: { created: 'Создания', signed: 'Подписания' },
    summary: { created: 'Создан: {{range}}', signed: 'Подписан: {{range}}' },
    rangeLabel: 'Период',
    any: 'За всё время',
    last30Days: 'За 30 дней',
    thisQuarter: 'В этом квартале',
    lastQuarter: 'В прошлом квартале',
    thisYear: 'В этом году',
    lastYear: 'В прошлом году',
    custom: 'Выбрать даты',
    from: {
      label: 'Начало периода',
      clear: 'Убрать дату начала',
      open: 'Без даты начала',
      alone: 'с {{date}}',
    },
    to: {
      label: 'Конец периода',
      clear: 'Убрать дату конца',
      open: 'Без даты конца',
      alone: 'по {{date}}',
    },
    reversed: 'Конец периода не может быть раньше начала.',
  },
  sortOrder: 'Сначала новые',
  searching: 'Ищем…',
  found: 'Найдено: {{resultCount}}',
  register: {
    label: 'Excel',
    export: 'Выгрузить реестр в Excel',
    fileName: 'Реестр {{workspaceName}} {{date}}',
  },
  downloadAll: {
    title: 'Скачать все',
    summary:
      'Сохраняет подписанную копию каждого найденного документа. Скачивание записывается в его историю.',
    destination: {
      picked:
        'Папку вы выберете на следующем шаге. Не закрывайте приложение, пока не сохранится последний файл.',
      downloads:
        'Файлы по одному попадут в загрузки браузера. Если он спросит, разрешите скачивание нескольких файлов.',
    },
    empty:
      'Среди найденных документов нет подписанных, которые вы можете открыть. Измените запрос или фильтры.',
    excluded: 'Пропущено: {{excludedCount}}',
    unsigned: 'Не подписаны или ещё на маршруте: {{unsignedCount}}',
    inaccessible: 'Нет доступа: {{inaccessibleCount}}',
    start_one: 'Скачать {{count}} копию',
    start_few: 'Скачать {{count}} копии',
    start_many: 'Скачать {{count}} копий',
    start_other: 'Скачать {{count}} копии',
    resume_one: 'Скачать ещё {{count}} копию',
    resume_few: 'Скачать ещё {{count}} копии',
    resume_many: 'Скачать ещё {{count}} копий',
    resume_other: 'Скачать ещё {{count}} копии',
    progress: 'Скачано {{savedCount}} из {{totalCount}}',
    stop: 'Остановить',
  },
  noResults: {
    title: 'Ничего не найдено',
    message:
      'Поиск идёт по названию и имени контрагента. Уберите лишние слова или измените фильтры.',
  },
  noDocuments: {
    title: 'Документов пока нет',
    message: 'Здесь можно будет найти любой отправленный документ пространства и ваши черновики.',
  },
};
