export const validation = {
  required: 'Заполните это поле.',
  invalid: 'Проверьте это значение.',
  email: 'Введите адрес в виде name@company.ru.',
  phone: 'Введите номер телефона: от 5 до 15 цифр.',
  taxId: 'ИНН состоит из 10 или 12 цифр.',
  accountNumber: 'Номер счёта состоит из 20 цифр.',
  bankCode: 'БИК состоит из 9 цифр.',
  nameTooLong: 'Не более {{limits.nameLength}} символов.',
  titleTooLong: 'Не более {{limits.titleLength}} символов.',
  commentTooLong: 'Не более {{limits.commentLength}} символов.',
  addressTooLong: 'Не более {{limits.addressLength}} символов.',
};
