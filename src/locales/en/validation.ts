export const validation = {
  required: 'Fill in this field.',
  invalid: 'Check this value.',
  email: 'Enter an e-mail address such as name@company.com.',
  phone: 'Enter a phone number of 5 to 15 digits.',
  taxId: 'A tax ID has 10 or 12 digits.',
  accountNumber: 'An account number has 20 digits.',
  bankCode: 'A bank code has 9 digits.',
  passphraseTooShort:
    'Use at least {{limits.passphraseMinLength}} characters, not counting spaces.',
  passphraseMismatch: 'The two passphrases differ.',
  passphraseWrong: 'That passphrase is not right.',
  nameTooLong: 'Use at most {{limits.nameLength}} characters.',
  titleTooLong: 'Use at most {{limits.titleLength}} characters.',
  commentTooLong: 'Use at most {{limits.commentLength}} characters.',
  addressTooLong: 'Use at most {{limits.addressLength}} characters.',
};
