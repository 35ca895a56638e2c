package app.staka.watch.platform

import java.io.File
import java.io.IOException

/** The text files of one directory, which is created by the first write. Reads and writes throw [IOException]. */
class FileStore(private val directory: File) {
    fun listFileNames(): List<String> = directory.list().orEmpty().toList()

    fun readFile(fileName: String): String? = File(directory, fileName).takeIf(File::exists)?.readText()

    fun writeFile(fileName: String, text: String) {
        directory.mkdirs()
        val partialFile = File(directory, "$fileName.partial")
        partialFile.outputStream().use { output ->
            output.write(text.encodeToByteArray())
            output.fd.sync()
        }
        if (!partialFile.renameTo(File(directory, fileName))) throw IOException("Cannot rename $partialFile")
    }

    fun appendFile(fileName: String, text: String) = File(directory, fileName).appendText(text)

    fun deleteFile(fileName: String) {
        File(directory, fileName).delete()
    }
}
