/** Answers every confirmation with true until setAnswer changes it. */
export function createFakeDialogs() {
  const requests = [];
  let answer = true;

  return {
    async confirm(request) {
      requests.push(request);
      return answer;
    },

    getRequests: () => [...requests],
    /** nextAnswer is a boolean, or a promise of one to keep the dialog open. */
    setAnswer(nextAnswer) {
      answer = nextAnswer;
    },
  };
}
