import * as yup from "yup";
import { id, text } from "./fields.js";

export const QUESTIONS_A_DAY = 30;
export const MAX_QUESTION_LENGTH = 300;

export const DAILY_LIMIT_MESSAGE = `You've asked today's ${QUESTIONS_A_DAY} questions. You can ask more tomorrow.`;

/** With an `id`, a question sent again after a lost reply is answered and counted once. */
export const questionSchema = yup.object({
    id: id(),
    question: text(MAX_QUESTION_LENGTH).required("Type a question"),
});

export const SUGGESTED_QUESTIONS = [
    "Am I on track?",
    "Best flip this year",
    "What sells fastest?",
    "Most profitable platform?",
    "What's my inventory worth?",
    "What should I mark down?",
    "This month vs last month",
    "What do I need for my taxes?",
];
