import { defineSubjectTests } from './defineSubjectTests';

defineSubjectTests('tulis');
