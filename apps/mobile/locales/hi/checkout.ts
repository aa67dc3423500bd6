import type { checkout as english } from '../en/checkout';

export const checkout: typeof english = {
  otherSupplier: {
    title: 'नया कार्ट शुरू करें?',
    message:
      'आपके कार्ट में {{old}} का सामान है। एक ऑर्डर एक ही सप्लायर से होता है, इसलिए {{next}} से खरीदने के लिए इसे खाली करें।',
    clear: 'कार्ट खाली करें',
    keep: 'मेरा कार्ट रहने दें',
  },
};
