from pasapas.mail.mailer import MailDeliveryError


class FakeMailer:
    def __init__(self):
        self.sent_mails = []
        self.is_available = True

    async def send_mail(self, mail):
        if not self.is_available:
            raise MailDeliveryError("SMTP server is unavailable")
        self.sent_mails.append(mail)
