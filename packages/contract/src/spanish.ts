/**
 * The refusals and validation messages that a patient can meet, by their English. Model-translated.
 * `#` stands for a number.
 */
export const SPANISH: Record<string, string> = {
  'This is required': 'Este campo es obligatorio',
  'Use at most # characters': 'Usa como máximo # caracteres',
  'Holds a character that cannot be stored': 'Contiene un carácter que no se puede guardar',
  'Give an email address': 'Escribe un correo electrónico',
  'Give a date such as 2027-03-14': 'Indica una fecha, por ejemplo 2027-03-14',
  'Give a year between 1900 and 2199': 'Indica un año entre 1900 y 2199',
  'Give a date within three years of today': 'Indica una fecha a menos de tres años de hoy',
  'Give a time such as 08:00': 'Indica una hora, por ejemplo 08:00',
  'Give at most 1,000,000': 'Indica como máximo 1.000.000',

  'Email or password incorrect': 'Correo o contraseña incorrectos',
  'Use at least # characters; a few words will do':
    'Usa al menos # caracteres; bastan unas pocas palabras',
  'That password is too common. Try a few unrelated words':
    'Esa contraseña es demasiado común. Prueba con varias palabras sin relación',
  'That is not your password': 'Esa no es tu contraseña',
  'Your consent is needed to create the account':
    'Hace falta tu consentimiento para crear la cuenta',
  'That code is not valid, or has been used.': 'Ese código no es válido o ya se ha usado.',
  'That code has expired. Ask for a new one.': 'Ese código ha caducado. Pide uno nuevo.',
  'That code is not valid, has expired, or has been used.':
    'Ese código no es válido, ha caducado o ya se ha usado.',
  'Enter the code from your authenticator app.': 'Escribe el código de tu app de autenticación.',
  'That code is not right, or has been used.': 'Ese código no es correcto o ya se ha usado.',
  'That is not the code that the app shows now': 'Ese no es el código que la app muestra ahora',
  'Set up an authenticator first.': 'Configura primero una app de autenticación.',
  'Your clinic requires an authenticator app.': 'Tu clínica exige una app de autenticación.',
  'Too many failed attempts. Try again in # minutes.':
    'Demasiados intentos fallidos. Vuelve a intentarlo en # minutos.',
  'Too many wrong passwords. Wait a few minutes.':
    'Demasiadas contraseñas incorrectas. Espera unos minutos.',

  'Give a reason for skipping': 'Indica por qué la omites',
  'A critical dose cannot be snoozed.': 'Una dosis crítica no se puede posponer.',
  'The clinic has stopped this medication.': 'La clínica ha suspendido este medicamento.',
  'Only the patient can do this.': 'Solo la paciente puede hacer esto.',
  'You can have three helpers. Remove one first.':
    'Puedes tener tres acompañantes. Quita uno primero.',
  'Give today or an earlier day': 'Indica hoy o un día anterior',
  'Give an amount of zero or more': 'Indica una cantidad de cero o más',
  'Give at most 10,000,000': 'Indica como máximo 10.000.000',
  'Choose a drug of your plan, in its unit': 'Elige un medicamento de tu plan, en su unidad',
  'Give a number alone, such as 150 or 37.5': 'Escribe solo un número, como 150 o 37,5',
  'Give an amount above zero': 'Indica una cantidad mayor que cero',
  '# could mean # or #. Type the one that you mean.':
    '# puede ser # o #. Escribe el que quieres decir.',
  'Answer at least one question': 'Responde al menos una pregunta',
  'Write a message or attach a file': 'Escribe un mensaje o adjunta un archivo',
  'File too large': 'Archivo demasiado grande',
  'Send a photo or a PDF.': 'Envía una foto o un PDF.',
  'This photo is damaged, or has more than # megapixels.':
    'Esta foto está dañada o tiene más de # megapíxeles.',

  'The request is not valid.': 'La solicitud no es válida.',
  'The request is too large.': 'La solicitud es demasiado grande.',
  'Sign in to continue.': 'Inicia sesión para continuar.',
  'Your role cannot do this.': 'Tu cuenta no puede hacer esto.',
  'There is no such record.': 'Ese registro no existe.',
  'Wait a moment and try again.': 'Espera un momento y vuelve a intentarlo.',
  'Something went wrong on the server.': 'Algo ha fallado en el servidor.',
  'The database cannot be reached right now.': 'El servicio no está disponible en este momento.',
  'The server cannot be reached.': 'No hay conexión con el servidor.',
};
