/** What a PDF draws besides words: each picture's pixels and printed size, and how many lines are dashed. */
export async function pdfDrawing(bytes: Uint8Array) {
  const { getDocument, OPS, Util } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pictures: { widthPx: number; heightPx: number; widthPt: number; heightPt: number }[] = [];
  let dashedLines = 0;
  for (let number = 1; number <= pdf.numPages; number++) {
    const { fnArray, argsArray } = await (await pdf.getPage(number)).getOperatorList();
    const matrices = [[1, 0, 0, 1, 0, 0]];
    for (const [i, operator] of fnArray.entries()) {
      const [args, matrix] = [argsArray[i], matrices.at(-1)!];
      if (operator === OPS.save) matrices.push(matrix);
      if (operator === OPS.restore) matrices.pop();
      if (operator === OPS.transform) matrices.splice(-1, 1, Util.transform(matrix, args));
      if (operator === OPS.setDash && args[0].length > 0) dashedLines++;
      if (operator === OPS.paintImageXObject)
        pictures.push({ widthPx: args[1], heightPx: args[2], widthPt: matrix[0]!, heightPt: matrix[3]! });
    }
  }
  await pdf.destroy();
  return { pictures, dashedLines };
}
