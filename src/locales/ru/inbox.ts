export const inbox = {
  tabsLabel: 'Списки документов',
  tabs: { action: 'Ждут меня', sent: 'От меня', watching: 'Наблюдаю' },
  sentFilters: { sent: 'Все', drafts: 'Черновики', returned: 'Возвращено', archived: 'Архив' },
  summary: {
    overdue: 'Просрочено: {{rowCount}}',
    dueSoon: 'Скоро срок: {{rowCount}}',
    returned: 'Возвращено: {{rowCount}}',
  },
  columns: { title: 'Документ', status: 'Статус', progress: 'Ход работы', deadline: 'Срок' },
  selection: {
    start: 'Выбрать',
    end: 'Отменить выбор',
    all: 'Выбрать все',
    clear: 'Сбросить',
    confirm: 'Далее ({{selectedCount}})',
    limit: 'За один раз можно выбрать не больше {{limits.batchDocuments}} документов.',
  },
  empty: {
    action: {
      title: 'От вас ничего не требуется',
      message: 'Когда придёт ваша очередь согласовать или подписать, документ появится здесь.',
    },
    sent: {
      title: 'Вы ещё ничего не отправляли',
      message: 'Здесь будут ваши черновики и отправленные документы: сразу видно, у кого каждый.',
    },
    drafts: {
      title: 'Черновиков нет',
      message: 'Пока документ не отправлен, он хранится здесь и виден только вам.',
    },
    returned: {
      title: 'Возвращённых документов нет',
      message:
        'Возвращённый или отозванный документ можно будет исправить здесь и отправить снова.',
    },
    archived: {
      title: 'Архив пуст',
      message: 'Если возвращённый документ больше не нужен, откройте его и уберите в архив.',
    },
    overdue: {
      title: 'Просроченных документов нет',
      message: 'Остальные документы — на вкладках выше.',
    },
    dueSoon: {
      title: 'В ближайшие сутки сроков нет',
      message: 'Остальные документы — на вкладках выше.',
    },
    watching: {
      title: 'Пока не за чем наблюдать',
      message: 'Когда коллега добавит вас в маршрут или поделится документом, он появится здесь.',
    },
  },
  firstRun: {
    title: 'Получите первую подпись',
    stepDone: 'Готово',
    invite: { title: 'Пригласить коллег', message: 'По электронной почте' },
    upload: { title: 'Добавить документ', message: 'Из PDF или с бумаги' },
    route: { title: 'Выбрать подписантов', message: 'Коллег или себя' },
  },
  card: {
    heldByMe: {
      coordinator: 'Вам на согласование · уже {{duration}}',
      signer: 'Вам на подпись · уже {{duration}}',
    },
    heldByOne: 'Ждём: {{name}} · {{duration}}',
    heldByMany: 'Ждём: {{name}} и ещё {{otherCount}} · {{duration}}',
    interruption: {
      returned: 'Возвращён {{time}}: {{name}}',
      recalled: 'Отозван {{time}}: {{name}}',
      declined: 'Отклонён {{time}}: {{name}}',
      member_removed: '{{name}} больше не состоит в пространстве',
    },
    from: 'От: {{name}}',
    due: 'Срок {{time}}',
    overdue: 'Просрочен с {{time}}',
    updated: 'Изменён {{time}}',
    signed: 'Подписан {{date}}',
    noFile: 'Файла пока нет',
    archived: 'В архиве',
    noAccess: 'У вас нет доступа',
  },
};
